import { holdsDemo } from './demo-data';
import { listen, serverCommand, type ServerOptions } from './listen';
import { withSite } from './storage';
import { hasAccounts, issueSetupToken, SETUP_HOURS } from '../office/first-owner';

import type { Site } from '../site';
import type { Command } from 'commander';

async function setupNotice(site: Site, origin: string): Promise<string[]> {
  if (await hasAccounts(site)) return [];
  return [
    `Set up your business with this link. It works once, within ${SETUP_HOURS} hours:`,
    `  ${origin}/office/setup/${await issueSetupToken(site)}`,
  ];
}

export const serveCommand = (): Command =>
  serverCommand('serve')
    .description('serve the app and its API for a real business')
    .action((options: ServerOptions) =>
      withSite(options, async (site) => {
        if (await holdsDemo(site)) {
          throw new Error(
            'This database holds demo data, whose passwords are public. Run "companion demo", or choose another folder with --data.',
          );
        }
        await listen(site, options, (origin) => setupNotice(site, origin));
      }),
    );
