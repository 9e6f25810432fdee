import { field, MODULES, type Module } from '@companion/core';
import { data as currencies } from 'currency-codes';

import { addBusiness, editBusiness, isCurrencyFixed } from '../../business/settings';
import { form } from '../kit/form';
import { checkbox, checkboxes, choice, paragraph, text } from '../kit/inputs';
import { button } from '../kit/markup';
import { baseOf, type Page } from '../kit/page';

const CURRENCIES = currencies.map(({ code, currency }) => ({
  value: code,
  label: `${code} – ${currency}`,
}));

const zones = (...others: string[]) =>
  [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC', ...others])].map((zone) => ({
    value: zone,
    label: zone.replaceAll('_', ' '),
  }));

const WEEK = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'].map(
  (label, index) => ({ label, value: (index + 1) % 7 }),
);

const MODULE_NAMES: Record<Module, string> = {
  invoicing: 'Invoicing',
  pos: 'Point of sale',
  inventory: 'Stock',
  purchasing: 'Captures and purchasing',
  hr: 'HR and payroll',
};

export const basicsFields = {
  name: text('Business name', field.requiredText(200, "Enter the business's name.")),
  currency: choice('Currency', CURRENCIES, 'It is fixed once a price or an amount is saved.'),
  timeZone: choice('Time zone', zones()),
};

export const businessPages: Page[] = [
  {
    path: '/business',
    needs: ['business.setup'],
    nav: {
      section: 'Set-up',
      label: 'Business',
      about: 'Currency, modules, receipts and offline selling',
    },
    async view({ actor, base, here }) {
      const { tenant, modules } = actor.membership;
      const own = CURRENCIES.filter(({ value }) => value === tenant.currency);
      const settings = form({
        fields: {
          ...basicsFields,
          currency: (await isCurrencyFixed(actor))
            ? choice('Currency', own, 'Amounts are already recorded in it, so it is fixed.')
            : basicsFields.currency,
          timeZone: choice('Time zone', zones(tenant.timeZone)),
          workingDays: checkboxes('Working week', WEEK, 'Leave counts only these days.'),
          modules: checkboxes(
            'Modules',
            MODULES.map((value) => ({ value, label: MODULE_NAMES[value] })),
            'Turning one off hides it, and keeps its records.',
          ),
          offlineSellingEnabled: checkbox(
            'Allow offline selling',
            'Each register has its own switch and limits too.',
          ),
          receiptHeader: paragraph(
            'Top of receipts',
            field.text(500),
            'Such as your address, phone and tax number.',
          ),
          receiptFooter: paragraph('Foot of receipts', field.text(500)),
        },
        values: { ...tenant, modules: MODULES.filter((name) => modules.includes(name)) },
        button: 'Save',
        async save(changes) {
          await editBusiness(actor, changes);
          return { to: here, notice: 'Saved.' };
        },
      });
      return {
        title: 'Business',
        parts: [
          settings,
          button({ label: 'Add another business', href: `${base}/business/new` }, 'outlined'),
        ],
      };
    },
  },
  {
    path: '/business/new',
    needs: ['business.setup'],
    view: async ({ actor }) => ({
      title: 'Add a business',
      parts: [
        form({
          about: 'You will own it. It has its own products, people and records.',
          fields: basicsFields,
          values: { timeZone: actor.membership.tenant.timeZone },
          button: 'Create business',
          save: async (basics) => ({
            to: baseOf(await addBusiness(actor, basics)),
            notice: `${basics.name} is ready, with one store and one till.`,
          }),
        }),
      ],
    }),
  },
];
