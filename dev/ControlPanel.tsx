import axios from 'axios';
import { type CSSProperties, type ReactElement, useEffect } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { backendUrl, type PreviewState } from './previewState';

const SLIDERS = [
  { key: 'azimuthDeg', label: 'Azimuth', min: 0, max: 360 },
  { key: 'altitudeDeg', label: 'Altitude', min: -90, max: 90 },
  { key: 'latitudeDeg', label: 'Latitude', min: -90, max: 90 },
  { key: 'longitudeDeg', label: 'Longitude', min: -180, max: 180 },
] as const;

const CHOICES = [
  { key: 'location', label: 'Location', options: ['granted', 'denied', 'slow', 'unavailable'] },
  { key: 'camera', label: 'Camera', options: ['granted', 'denied'] },
  { key: 'sensors', label: 'Sensors', options: ['working', 'disturbed', 'absent'] },
] as const;

export function ControlPanel({ store }: { store: StoreApi<PreviewState> }): ReactElement {
  const state = useStore(store);

  // The sample planes and satellites are timed by the dev server's clock.
  useEffect(() => {
    axios
      .put(`${backendUrl}/dev/clock`, { time: new Date(Date.now() + state.clockOffsetMs) })
      .catch(() => console.info('The dev server is not running: no sharing and no live data.'));
  }, [state.clockOffsetMs]);

  function setClock(utcDateTime: string): void {
    const clockOffsetMs = utcDateTime ? Date.parse(`${utcDateTime}Z`) - Date.now() : 0;
    store.setState({ clockOffsetMs });
  }

  return (
    <form style={panelStyle}>
      <strong>Simulated phone</strong>
      {SLIDERS.map(({ key, label, min, max }) => (
        <label key={key} style={fieldStyle}>
          {label}: {state[key].toFixed(1)}°
          <input
            type="range"
            min={min}
            max={max}
            step={0.1}
            value={state[key]}
            onChange={(event) => store.setState({ [key]: event.target.valueAsNumber })}
          />
        </label>
      ))}
      <label style={fieldStyle}>
        Set the clock (UTC)
        <input type="datetime-local" onChange={(event) => setClock(event.target.value)} />
      </label>
      {CHOICES.map(({ key, label, options }) => (
        <label key={key} style={fieldStyle}>
          {label}
          <select
            value={state[key]}
            onChange={(event) => store.setState({ [key]: event.target.value })}
          >
            {options.map((option) => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <label>
        <input
          type="checkbox"
          checked={state.isOnline}
          onChange={(event) => store.setState({ isOnline: event.target.checked })}
        />{' '}
        Online
      </label>
      <small>Weather, planes, satellites and the other live layers are sample data here.</small>
    </form>
  );
}

const panelStyle: CSSProperties = { display: 'grid', gap: 16, width: 240 };

const fieldStyle: CSSProperties = { display: 'grid', gap: 6 };
