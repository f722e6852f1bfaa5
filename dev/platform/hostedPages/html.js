import { escape } from 'es-toolkit';

const STYLE = `
  body { margin: 0; font: 15px/1.5 sans-serif; color: #222; background: #fff }
  header { padding: 12px 16px; color: #fff; background: #00695c }
  main { padding: 4px 16px 16px }
  h1 { font-size: 18px }
  label { display: block; margin-bottom: 12px }
  input, select, button { box-sizing: border-box; width: 100%; height: 44px; padding: 0 10px; font: inherit }
  button { border: 0; color: #fff; background: #00695c }`;

export function renderPage(title, content) {
  return `<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width">
    <title>${title}</title><style>${STYLE}</style>
    <header>模擬電子發票平台 Fake e-invoice platform</header><main><h1>${title}</h1>${content}</main>`;
}

export function renderInput(name, label) {
  return `<label>${label}<input name="${name}" required></label>`;
}

export function renderSelect(name, label, labelsByValue) {
  const options = Object.entries(labelsByValue).map(([value, text]) => `<option value="${value}">${text} (${value})`);
  return `<label>${label}<select name="${name}">${options.join('')}</select></label>`;
}

/** Renders a form that posts `parameters` back to the same page, with `isSubmitted` and the values of `controls`. */
export function renderForm(parameters, controls) {
  const hiddenInputs = Object.entries({ ...parameters, isSubmitted: 'Y' }).map(
    ([name, value]) => `<input type="hidden" name="${escape(name)}" value="${escape(value)}">`,
  );
  return `<form method="post">${hiddenInputs.join('')}${controls.join('')}<button>送出 Submit</button></form>`;
}
