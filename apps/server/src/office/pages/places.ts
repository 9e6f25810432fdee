import { field, formatAmount, productDetails, sentenceCase } from '@companion/core';

import { listOverrides, overrideAllocation } from '../../business/overrides';
import {
  addLocation,
  addRegister,
  editLocation,
  editRegister,
  everyLocation,
  everyRegister,
  findRegister,
} from '../../business/places';
import { idsBySku } from '../../catalogue/editing';
import { usableLocation } from '../../stock/locations';
import { optional } from '../kit/field';
import { form } from '../kit/form';
import { amount, checkbox, choice, named, quantity, text, worded } from '../kit/inputs';
import { heading, note } from '../kit/markup';
import { listQuery, pagesFor, type Page } from '../kit/page';
import { pagedTable, table } from '../kit/table';

import type { Actor } from '../../auth/actor';

const NAME = text('Name', field.requiredText(100, 'Enter a name.'));

const locationFields = { name: NAME, type: choice('Type', worded(['store', 'warehouse'])) };

async function registerFields(actor: Actor) {
  const limit = (label: string, hint: string) =>
    optional(amount(label, actor.membership.tenant, field.positiveAmount, hint));
  return {
    name: NAME,
    locationId: choice('Location', named(await everyLocation(actor))),
    offlineEnabled: checkbox('Sell offline', 'For up to 12 hours after a shift is prepared.'),
    maxSaleAmount: limit('Largest offline sale', 'Empty means no limit.'),
    maxOfflineTotal: limit('Most sold offline per shift', 'Empty means no limit.'),
    allocationsRequired: checkbox(
      'Sell only allocated stock offline',
      "Each shift reserves an equal share of the location's stock among its offline registers.",
    ),
  };
}

export const placePages: Page[] = pagesFor(
  ['business.setup'],
  [
    {
      path: '/locations',
      nav: { section: 'Set-up', label: 'Locations', about: 'Stores and warehouses' },
      view: async ({ actor, here }) => ({
        title: 'Locations',
        parts: [
          table(await everyLocation(actor), {
            columns: { Name: (it) => it.name, Type: (it) => sentenceCase(it.type) },
            open: ({ id }) => `${here}/${id}`,
            empty: 'No locations yet – add your store.',
          }),
          form({
            title: 'Add a location',
            fields: locationFields,
            values: { type: 'store' },
            button: 'Add location',
            async save(details) {
              await addLocation(actor, details);
              return { to: here, notice: `${details.name} was added.` };
            },
          }),
        ],
      }),
    },
    {
      path: '/locations/:id',
      async view({ actor, up, id }) {
        const location = await usableLocation(actor, id);
        const editing = form({
          fields: locationFields,
          values: location,
          button: 'Save',
          async save(details) {
            await editLocation(actor, id, details);
            return { to: up, notice: `${details.name} was saved.` };
          },
        });
        return { title: location.name, parts: [editing] };
      },
    },
    {
      path: '/registers',
      nav: {
        section: 'Set-up',
        label: 'Registers',
        about: 'Tills, offline limits and allocations',
      },
      async view({ actor, here }) {
        const { tenant } = actor.membership;
        const limit = (minor: number | null) => minor !== null && formatAmount(minor, tenant);
        return {
          title: 'Registers',
          actions: [{ label: 'Add register', href: `${here}/new` }],
          parts: [
            !tenant.offlineSellingEnabled &&
              note('Offline selling is off for the whole business. Turn it on under Business.'),
            table(await everyRegister(actor), {
              columns: {
                Name: (it) => it.name,
                Location: (it) => it.locationName,
                Offline: (it) =>
                  !it.offlineEnabled ? 'No' : it.allocationsRequired ? 'Allocated stock' : 'Yes',
                'Largest sale': (it) => limit(it.maxSaleAmount),
                'Per shift': (it) => limit(it.maxOfflineTotal),
              },
              figures: ['Largest sale', 'Per shift'],
              open: ({ id }) => `${here}/${id}`,
              empty: 'No registers yet – add one to sell.',
            }),
          ],
        };
      },
    },
    {
      path: '/registers/new',
      view: async ({ actor, up }) => ({
        title: 'Add a register',
        parts: [
          form({
            fields: await registerFields(actor),
            values: { offlineEnabled: true, locationId: (await everyLocation(actor))[0]?.id },
            button: 'Add register',
            async save(details) {
              await addRegister(actor, details);
              return { to: up, notice: `${details.name} was added.` };
            },
          }),
        ],
      }),
    },
    {
      path: '/registers/:id',
      async view({ actor, up, here, id, query }) {
        const register = await findRegister(actor, id);
        const editing = form({
          about: 'Changes apply from the next shift.',
          fields: await registerFields(actor),
          values: register,
          button: 'Save',
          async save(details) {
            await editRegister(actor, id, details);
            return { to: up, notice: `${details.name} was saved.` };
          },
        });
        if (!register.allocationsRequired) return { title: register.name, parts: [editing] };

        const overrides = pagedTable(query, await listOverrides(actor, id, listQuery(query)), {
          columns: { Product: (it) => it.name, SKU: (it) => it.sku, Quantity: (it) => it.qty },
          figures: ['Quantity'],
          empty: 'Every product gets its equal share.',
        });
        const overriding = form({
          name: 'allocation',
          title: 'Fix an allocation',
          fields: {
            sku: text('SKU', productDetails.shape.sku),
            qty: optional(
              quantity(
                'Quantity',
                field.quantity,
                'Empty returns it to its equal share. 0 stops it selling offline.',
              ),
            ),
          },
          button: 'Set allocation',
          async save({ sku, qty }) {
            const productId = (await idsBySku(actor, [sku], 'sku'))(sku);
            await overrideAllocation(actor, { registerId: id, productId, qty });
            return { to: here, notice: `The allocation of ${sku} was saved.` };
          },
        });
        return {
          title: register.name,
          parts: [editing, heading('Fixed allocations'), overrides, overriding],
        };
      },
    },
  ],
);
