// Advances the countdown that the server rendered. It counts from the server's clock, so a phone
// whose own clock is wrong still reaches zero together with the other person.
const countdown = document.getElementById('countdown');
const startsAtMs = Date.now() + Number(countdown.dataset.remainingMs);
const endsAtMs = startsAtMs + Number(countdown.dataset.durationMs);

/** Days, hours, minutes and seconds, in that order. */
const unitElements = countdown.querySelectorAll('[data-unit]');
const MINUTES_INDEX = 2;

function updateCountdown() {
  const nowMs = Date.now();
  if (nowMs >= startsAtMs) {
    countdown.dataset.phase = nowMs < endsAtMs ? 'live' : 'done';
    return;
  }
  const seconds = Math.ceil((startsAtMs - nowMs) / 1000);
  const amounts = [seconds / 86_400, (seconds / 3600) % 24, (seconds / 60) % 60, seconds % 60].map(
    Math.floor,
  );
  const firstIndex = amounts.findIndex((amount, index) => amount > 0 || index === MINUTES_INDEX);
  unitElements.forEach((element, index) => {
    element.hidden = index !== firstIndex && index !== firstIndex + 1;
    element.querySelector('b').textContent = amounts[index];
  });
}

setInterval(updateCountdown, 250);
