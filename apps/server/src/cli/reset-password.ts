import { InvalidArgumentError, type Command } from 'commander';

import { demandDatabase, storageCommand, withSite, type StorageOptions } from './storage';
import { RESET_HOURS, resetPathFor } from '../auth/links';

function parseOrigin(text: string): string {
  if (/^https?:\/\//.test(text) && URL.canParse(text)) return new URL(text).origin;
  throw new InvalidArgumentError('Give an address such as https://shop.example.com.');
}

export const resetPasswordCommand = (): Command =>
  storageCommand('reset-password')
    .description('print a one-time link with which a person sets a new password')
    .argument('<email>', 'their login')
    .option('--url <address>', "the server's address", parseOrigin, 'http://127.0.0.1:3000')
    .action((email: string, options: StorageOptions & { url: string }) => {
      demandDatabase(options);
      return withSite(options, async (site) => {
        const link = options.url + (await resetPathFor(site, email));
        process.stdout.write(
          `This link sets the password. It works once, within ${RESET_HOURS} hours:\n  ${link}\n`,
        );
      });
    });
