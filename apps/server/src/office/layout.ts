import { html, raw } from 'hono/html';

import { STYLES } from './styles';

export type Markup = ReturnType<typeof html>;

export const page = (title: string, content: Markup): Markup =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Business Companion</title>
        <style>
          ${raw(STYLES)}
        </style>
      </head>
      <body>
        <header>Business Companion</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
