const POLL_INTERVAL_MS = 1000;
const CALL_ACTION_LABELS = { answer: 'Answer', busy: 'Busy', reject: 'Reject', hangUp: 'Hang up' };

const statusElement = document.getElementById('status');
const shopSelect = document.getElementById('shop');
let renderedActivity = '';

function createElement(tagName, ...children) {
  const element = document.createElement(tagName);
  element.append(...children);
  return element;
}

async function postJson(path, body = {}) {
  const response = await fetch(`${path}?shop=${shopSelect.value}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  statusElement.textContent = response.ok
    ? `Done at ${new Date().toLocaleTimeString()}`
    : await response.text();
  return response.ok;
}

function readFile(file) {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () =>
      resolve({
        fileName: file.name,
        mimeType: file.type || 'application/octet-stream',
        base64: reader.result.split(',')[1],
      });
    reader.readAsDataURL(file);
  });
}

async function submitForm(form) {
  const fields = Object.fromEntries([
    ...new FormData(document.getElementById('customer')),
    ...new FormData(form),
  ]);
  const file = fields.file?.size > 0 ? await readFile(fields.file) : undefined;
  if (
    await postJson(form.action, {
      ...fields,
      file,
      number: fields.isWithheld ? null : fields.number,
    })
  ) {
    form.reset();
  }
}

function renderReply({ title, text }) {
  return createElement('li', createElement('strong', title), text);
}

function renderCall({ callId, direction, customerNumber, state }) {
  const isAnswerable = direction === 'outbound' && state === 'ringing';
  const buttons = (isAnswerable ? ['answer', 'busy', 'reject'] : ['hangUp']).map((action) => {
    const button = createElement('button', CALL_ACTION_LABELS[action]);
    button.onclick = () => postJson(`/calls/${encodeURIComponent(callId)}/${action}`);
    return button;
  });
  const title = `${direction === 'outbound' ? 'To' : 'From'} ${customerNumber ?? 'a withheld number'} · ${state}`;
  return createElement('li', createElement('strong', title), ...buttons);
}

async function refreshActivity() {
  const activityJson = await (await fetch(`/activity?shop=${shopSelect.value}`)).text();
  if (activityJson === renderedActivity) {
    return;
  }
  renderedActivity = activityJson;
  const { whatsapp, email, calls } = JSON.parse(activityJson);
  document.getElementById('whatsapp').replaceChildren(...whatsapp.map(renderReply));
  document.getElementById('email').replaceChildren(...email.map(renderReply));
  document.getElementById('calls').replaceChildren(...calls.map(renderCall));
}

document.addEventListener('submit', (event) => {
  event.preventDefault();
  submitForm(event.target);
});
setInterval(refreshActivity, POLL_INTERVAL_MS);

const spareAccounts = await (await fetch('/spare-accounts')).json();
for (const [channel, values] of Object.entries(spareAccounts)) {
  const items = Object.entries(values).flatMap(([label, value]) => [
    createElement('dt', label),
    createElement('dd', value),
  ]);
  document.getElementById(`spare-${channel}`).append(...items);
}
