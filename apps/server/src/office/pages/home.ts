import { may, type Actor } from '../../auth/actor';
import { progressOf } from '../../business/settings';
import { entriesOf } from '../kit/layout';
import { heading, menu, note, type Markup } from '../kit/markup';
import { SECTIONS, type Page } from '../kit/page';

async function checklist(actor: Actor, base: string): Promise<Markup[]> {
  if (!may(actor, 'business.setup') || !may(actor, 'pos.sell')) return [];
  const done = await progressOf(actor);
  if (done.sale) return [];
  const step = (isDone: boolean, label: string, detail: string, href: string) => ({
    label,
    detail,
    href,
    status: isDone ? 'done' : 'to_do',
  });
  return [
    heading('Get to your first sale'),
    menu([
      step(
        done.products,
        'Add your products',
        'Import a sheet, or type them in.',
        `${base}/products`,
      ),
      step(
        done.receipt,
        'Word your receipts',
        'Your address and a thank-you. Optional.',
        `${base}/business`,
      ),
      step(
        done.people,
        'Invite a cashier',
        'Skip this if you sell yourself.',
        `${base}/people/invite`,
      ),
      step(done.sale, 'Make a sale', 'Sign in to the app, and prepare a shift on a till.', '/'),
    ]),
  ];
}

export const homePage = (pages: Page[]): Page => ({
  path: '',
  needs: [],
  async view({ actor, base }) {
    const sections = SECTIONS.flatMap((section) => {
      const rows = entriesOf(actor, pages, section);
      return rows.length > 0 ? [heading(section), menu(rows)] : [];
    });
    return {
      title: actor.membership.tenant.name,
      actions: [{ label: 'Open the app', href: '/' }],
      parts: [
        ...(await checklist(actor, base)),
        ...sections,
        sections.length === 0 && note('Your work is all in the app.'),
      ],
    };
  },
});
