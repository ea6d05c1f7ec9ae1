import type { OrientationTracker } from '../orientation/orientationTracker';
import type { OrientationSensor } from '../services/orientationSensor';

const CHECK_INTERVAL_MS = 500;
/** Counting checks instead of milliseconds keeps a stalled thread from looking like a dead sensor. */
const SILENT_CHECK_LIMIT = 4;

export interface TrackingListener {
  /** The tracker's orientation has been updated. */
  onOrientation(): void;
  /** True at the first sample; false after 2 s without one. */
  onAvailabilityChange(isAvailable: boolean): void;
  onCompassDisturbanceChange?(isDisturbed: boolean): void;
}

/** Feeds `sensor` into `tracker` until the returned function is called. */
export function startOrientationTracking(
  sensor: OrientationSensor,
  tracker: OrientationTracker,
  listener: TrackingListener,
): () => void {
  let isAvailable: boolean | null = null;
  let silentCheckCount = 0;

  function setAvailability(value: boolean): void {
    if (value === isAvailable) return;
    isAvailable = value;
    listener.onAvailabilityChange(value);
  }

  const unsubscribe = sensor.subscribe({
    onAttitude(attitude, timestampMs) {
      if (!tracker.addAttitude(attitude, timestampMs)) return;
      silentCheckCount = 0;
      setAvailability(true);
      listener.onOrientation();
    },
    onMagneticField(field, timestampMs) {
      const wasDisturbed = tracker.isCompassDisturbed();
      tracker.addMagneticField(field, timestampMs);
      if (tracker.isCompassDisturbed() !== wasDisturbed) {
        listener.onCompassDisturbanceChange?.(!wasDisturbed);
      }
    },
  });
  const timer = setInterval(() => {
    silentCheckCount += 1;
    if (silentCheckCount >= SILENT_CHECK_LIMIT) setAvailability(false);
  }, CHECK_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
