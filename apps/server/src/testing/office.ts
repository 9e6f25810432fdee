import { JSDOM } from 'jsdom';

import { openWorld } from './world';
import { baseOf } from '../office/kit/page';

const words = (node) => node?.textContent.replace(/\s+/g, ' ').trim();

/** Sets each control by its label. A list of values is for labels that repeat, as in rows. */
function fill(form, values, files) {
  for (const [label, value] of Object.entries(values)) {
    const labels = [...form.querySelectorAll('label')].filter((it) => words(it).startsWith(label));
    const exact = labels.filter((it) => words(it) === label);
    const controls = (exact.length > 0 ? exact : labels).map((it) => it.control);
    [value].flat().forEach((wanted, index) => {
      const control = controls[index];
      if (!control) throw new Error(`The form has no field "${label}"`);
      if (wanted instanceof File) files.set(control.name, wanted);
      else if (control.type === 'checkbox') control.checked = wanted;
      else if (!control.options) control.value = wanted;
      else [...control.options].find((it) => words(it).startsWith(wanted)).selected = true;
    });
  }
}

/** A browser without scripts: it keeps cookies, follows redirects and sends forms as drawn. */
export function browse(app, { token, base = '' } = {}) {
  const cookies = new Map(token ? [['office_session', token]] : []);

  async function request(path, { headers, ...init } = {}) {
    const Cookie = [...cookies].map((pair) => pair.join('=')).join('; ');
    const response = await app.request(path, { ...init, headers: { Cookie, ...headers } });
    for (const [, name, value] of response.headers
      .getSetCookie()
      .map((it) => /(\w+)=([^;]*)/.exec(it))) {
      if (value) cookies.set(name, value);
      else cookies.delete(name);
    }
    return response;
  }

  async function visit(path, init) {
    const response = await request(path, init);
    const next = response.headers.get('Location');
    if (next) return visit(next);
    const { window } = new JSDOM(await response.text());
    const { document } = window;
    const all = (selector) => [...document.querySelectorAll(selector)];

    /** The request that pressing a button would make, to send as often as a test likes. */
    function prepare(button, values = {}) {
      const form = all('button').find((it) => words(it) === button)?.form;
      if (!form) throw new Error(`No button "${button}" in: ${words(document.body)}`);
      const files = new Map();
      fill(form, values, files);
      const body = new FormData();
      for (const [name, entry] of new window.FormData(form))
        body.append(name, files.get(name) ?? (typeof entry === 'string' ? entry : ''));
      const send = (headers = { Origin: 'http://localhost' }) =>
        visit(form.getAttribute('action') ?? path, { method: 'POST', body, headers });
      return Object.assign(send, { body });
    }

    return {
      path,
      status: response.status,
      document,
      title: words(document.querySelector('h1')),
      text: words(document.querySelector('main')),
      notice: words(document.querySelector('[role=status]')),
      alert: words(document.querySelector('[role=alert]')),
      link: words(document.querySelector('[role=status] code')),
      errors: all('.error').map(words),
      rows: all('tbody tr').map((row) => [...row.cells].map(words)),
      menu: all('.sidebar nav a').map(words),
      prepare,
      press: (button, values) => prepare(button, values)(),
      follow(label) {
        const href = all('main a')
          .find((it) => words(it).startsWith(label))
          .getAttribute('href');
        return visit(href.startsWith('?') ? path.split('?')[0] + href : href);
      },
    };
  }

  const open = (path = '') =>
    visit(path.startsWith('/office') || path.startsWith('http') ? path : base + path);
  return {
    base,
    request,
    open,
    submit: async (path, button, values) => (await open(path)).press(button, values),
  };
}

/** A world with `as(member)`, a browser signed in to their business, and one for its owner. */
export async function openOffice(options) {
  const world = await openWorld(options);
  const as = async (actor) =>
    browse(world.app, {
      token: (await world.credentialsOf(actor)).token,
      base: baseOf(actor.membership.id),
    });
  return { ...world, as, owner: await as(world.shop.owner), stranger: () => browse(world.app) };
}
