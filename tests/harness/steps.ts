import { expect } from '@playwright/test';

import { PASSWORD } from './browser';

/** What is on top: the open dialog if there is one, and otherwise the page. */
const last = (page, role, name) =>
  page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();

export const button = (page, name) => last(page, 'button', name);
export const choose = (page, name) => last(page, 'radio', name).click();
export const openTab = (page, name) => last(page, 'tab', name).click();

export async function press(page, ...names) {
  for (const name of names) await button(page, name).click();
}

export const type = (page, label, text) =>
  page.getByLabel(label).filter({ visible: true }).last().fill(text);

export const see = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

export async function signIn(page, login = 'cashier', password = PASSWORD) {
  await page.getByLabel('Email').fill(login.includes('@') ? login : `${login}@demo.test`);
  await page.getByLabel('Password').fill(password);
  await press(page, 'Sign in');
}

/** From the picker. */
export async function pickWorkspace(page, role, business = 'Sunrise Mini-Market') {
  await press(page, new RegExp(`^${business}, ${role}`));
}

/** Signs in and opens a workspace, with the app kept for an offline reload. */
export async function enter(page, url, login, role = login, business = undefined) {
  await page.goto(url);
  await signIn(page, login);
  await pickWorkspace(page, role, business);
  await page.getByRole('tablist').waitFor();
  await page.evaluate(
    async () =>
      (await navigator.serviceWorker.getRegistration()) &&
      navigator.serviceWorker.ready.then(Boolean),
  );
}

export async function openFromMore(page, title) {
  await openTab(page, 'More');
  await press(page, title);
}

export async function prepareShift(page, register = 'Till 1', float = '1000') {
  await openTab(page, 'POS');
  await choose(page, register);
  await type(page, 'Opening float', float);
  await press(page, 'Prepare shift');
  await page.getByLabel('Search products').waitFor({ timeout: 120_000 });
}

export async function startShift(page, url, register = 'Till 1', login = 'cashier') {
  await enter(page, url, login);
  await prepareShift(page, register);
}

export async function scan(page, code) {
  await page.getByLabel('Search products').fill(code);
  await page.keyboard.press('Enter');
}
