/* global document, location */
const { code } = document.querySelector('main').dataset;

async function call(path, options) {
  const response = await fetch(`/api${path}`, options);
  const reply = await response.json();
  if (!response.ok) throw new Error(reply.error.message);
  return reply;
}

const post = (path, body) =>
  call(path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });

/** Signs in, and stores the session where the app keeps its own. */
async function enterAs(email) {
  await post('/auth/code', { email });
  const { token, refreshToken } = await post('/auth/verify', { email, code, device: 'Demo' });
  const profile = await call('/me', { headers: { authorization: `Bearer ${token}` } });
  const { id } = profile.user;
  const state = { profiles: { [id]: profile }, activeUserId: id };
  localStorage.setItem(`tokens.${id}`, JSON.stringify({ token, refreshToken }));
  localStorage.setItem('sessions', JSON.stringify({ state, version: 0 }));
  location.assign('/');
}

for (const button of document.querySelectorAll('button')) {
  button.addEventListener('click', () =>
    enterAs(button.value).catch(({ message }) => {
      document.querySelector('[role=alert]').textContent = message;
    }),
  );
}
