export const STYLES = `
:root {
  color-scheme: light dark;
  --page: #F4F6F8; --card: #FFFFFF; --border: #C8D0D8; --text: #0C1220; --quiet: #4A5D7A;
  --focus: #208AEF; --action: #1563C7; --on-action: #FFFFFF; --bad: #B91C1C;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #070B14; --card: #121A2B; --border: #1A2438; --text: #F4F6F8; --quiet: #9AA8BB;
    --focus: #4BA3F4; --action: #4BA3F4; --on-action: #070B14; --bad: #F87171;
  }
}
* { box-sizing: border-box; }
body {
  max-width: 34rem; margin: 0 auto; padding: 1.5rem 1rem; overflow-wrap: anywhere;
  background: var(--page); color: var(--text); font: 1rem/1.5 system-ui, sans-serif;
}
header { margin-bottom: 1rem; color: var(--action); font-weight: 700; }
main { padding: 1.5rem; border: 1px solid var(--border); border-radius: 1rem; background: var(--card); }
h1 { margin: 0 0 0.5rem; font-size: 1.5rem; line-height: 1.25; }
fieldset { min-width: 0; margin: 1.5rem 0; padding: 0; border: 0; }
legend { padding: 0; font-size: 1.125rem; font-weight: 700; }
label { display: block; margin: 1rem 0 0.25rem; font-weight: 600; }
input, select, .button { width: 100%; min-height: 3rem; padding: 0.75rem; border-radius: 0.75rem; font: inherit; }
input, select { border: 1px solid var(--quiet); background: var(--card); color: inherit; }
[aria-invalid='true'] { border: 2px solid var(--bad); }
:focus-visible { outline: 3px solid var(--focus); outline-offset: 2px; }
.hint, .error { margin: 0.25rem 0 0; font-size: 0.875rem; }
.hint { color: var(--quiet); }
.error { color: var(--bad); font-weight: 600; }
.button {
  display: block; border: 0; background: var(--action); color: var(--on-action);
  font-weight: 600; text-align: center; text-decoration: none; cursor: pointer;
}
.button:active { opacity: 0.85; }
`;
