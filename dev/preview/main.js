// On a wide window the app runs in a frame, so that it measures a phone-sized window.
const MAX_PHONE_WIDTH = 520;

if (window.innerWidth > MAX_PHONE_WIDTH) {
  const frame = Object.assign(document.createElement('iframe'), {
    src: location.href,
    title: 'Tercet',
    allow: 'clipboard-write',
  });
  document.body.classList.add('desktop');
  document.body.replaceChildren(frame);
} else {
  import('./renderApp');
}
