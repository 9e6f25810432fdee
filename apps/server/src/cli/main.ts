import { Command } from 'commander';

import { demoCommand } from './demo';
import { reasonOf } from './failure';
import { importCommand } from './import';
import { serveCommand } from './serve';

try {
  await new Command('companion')
    .description('Runs and looks after a Business Companion server.')
    .addCommand(serveCommand())
    .addCommand(demoCommand())
    .addCommand(importCommand())
    .parseAsync();
} catch (error) {
  process.stderr.write(`${reasonOf(error)}\n`);
  process.exitCode = 1;
}
