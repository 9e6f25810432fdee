import { Command } from 'commander';

import { backupCommand, markRestoredCommand, restoreCommand } from './backup';
import { demoCommand } from './demo';
import { reasonOf } from './failure';
import { importCommand } from './import';
import { resetPasswordCommand } from './reset-password';
import { serveCommand } from './serve';

try {
  await new Command('companion')
    .description('Runs and looks after a Business Companion server.')
    .addCommand(serveCommand())
    .addCommand(demoCommand())
    .addCommand(importCommand())
    .addCommand(backupCommand())
    .addCommand(restoreCommand())
    .addCommand(markRestoredCommand())
    .addCommand(resetPasswordCommand())
    .parseAsync();
} catch (error) {
  process.stderr.write(`${reasonOf(error)}\n`);
  process.exitCode = 1;
}
