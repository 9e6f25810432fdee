const COLOURS = `
:root {
  color-scheme: light dark;
  --page: #F4F6F8; --sunken: #E4E8ED; --card: #FFFFFF; --border: #C8D0D8; --outline: #7C8BA1;
  --text: #0C1220; --secondary: #334463; --quiet: #4A5D7A;
  --focus: #208AEF; --tint: #EBF5FE; --action: #1563C7; --on-action: #FFFFFF;
  --good: #15803D; --good-fill: #F0FDF4; --waiting: #B45309; --waiting-fill: #FFFBEB;
  --bad: #B91C1C; --bad-fill: #FEF2F2;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #070B14; --sunken: #0C1220; --card: #121A2B; --border: #1A2438; --outline: #5A6C88;
    --text: #F4F6F8; --secondary: #C5CEDA; --quiet: #9AA8BB;
    --focus: #4BA3F4; --tint: #4BA3F424; --action: #4BA3F4; --on-action: #070B14;
    --good: #4ADE80; --good-fill: #4ADE8024; --waiting: #FBBF24; --waiting-fill: #FBBF2424;
    --bad: #F87171; --bad-fill: #F8717124;
  }
}`;

const FRAME = `
* { box-sizing: border-box; }
body { margin: 0; background: var(--page); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
main { display: grid; grid-template-columns: minmax(0, 1fr); align-content: start; gap: 1rem; padding: 1rem 1rem 3rem; }
h1, h2, p, dl, dd, ul { margin: 0; }
h1 { font-size: 1.5rem; line-height: 1.25; }
h2 { font-size: 1.125rem; font-weight: 600; }
main > h2 { margin: 0.5rem 0 -0.5rem; }
a { color: var(--action); }
small { display: block; color: var(--quiet); font-size: 0.875rem; font-weight: 400; }
:focus-visible { outline: 3px solid var(--focus); outline-offset: 1px; }
.outside { max-width: 32rem; margin: 0 auto; }
.brand { padding: 2rem 1rem 0; color: var(--action); font-weight: 700; }
.shell { border-bottom: 1px solid var(--border); background: var(--card); }
.shell summary { display: flex; align-items: center; justify-content: space-between; gap: 1rem; padding: 0.5rem 1rem; cursor: pointer; }
.shell summary::-webkit-details-marker { display: none; }
.shell summary .button { flex: none; }
.shell nav { padding: 0.5rem; }
.shell nav p { padding: 1rem 0.75rem 0.25rem; color: var(--quiet); font-size: 0.75rem; font-weight: 600; letter-spacing: 0.05em; text-transform: uppercase; }
.shell nav a, .shell nav button {
  display: block; width: 100%; padding: 0.625rem 0.75rem; border: 0; border-radius: 0.75rem; cursor: pointer;
  background: none; color: var(--secondary); font: inherit; text-align: left; text-decoration: none;
}
.shell nav :is(a, button):is(:hover, :active), .shell nav [aria-current=page] { background: var(--tint); color: var(--action); }
.shell nav [aria-current=page] { font-weight: 600; }
.sidebar { display: none; }
.title { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 0.5rem 1rem; }
.actions { display: flex; flex-wrap: wrap; gap: 0.375rem; }
.actions:not(:has(*)) { display: none; }
.back { justify-self: start; margin: -0.5rem 0 -1rem; padding: 0.625rem 0.5rem 0.625rem 0; text-decoration: none; }
.back::before { content: '‹ ' / ''; }
@media (min-width: 905px) {
  .inside { display: grid; grid-template-columns: 15rem minmax(0, 60rem); min-height: 100vh; }
  .inside main { padding: 1.5rem 2rem 3rem; }
  .shell { border-width: 0 1px 0 0; border-style: solid; border-color: var(--border); }
  .shell details { display: none; }
  .sidebar { display: block; }
  .sidebar > span { display: block; padding: 1.5rem 1.25rem 0.5rem; }
}`;

const PIECES = `
.card { padding: 1rem; border: 1px solid var(--border); border-radius: 1rem; background: var(--card); }
img.card { max-width: 100%; max-height: 70vh; padding: 0; }
main > .button { justify-self: start; }
.note { color: var(--secondary); white-space: pre-line; }
.empty { padding: 2rem 1rem; color: var(--quiet); text-align: center; }
.banner { padding: 0.75rem 1rem; border: 1px solid; border-radius: 0.75rem; white-space: pre-line; }
.banner:focus { outline: 0; }
.banner code { display: block; margin-top: 0.5rem; padding: 0.75rem; border-radius: 0.5rem; background: var(--card); color: var(--text); user-select: all; }
.pill { padding: 0.125rem 0.625rem; border-radius: 1rem; background: var(--sunken); color: var(--secondary); font-size: 0.75rem; font-weight: 600; white-space: nowrap; }
.good { background: var(--good-fill); color: var(--good); }
.waiting { background: var(--waiting-fill); color: var(--waiting); }
.bad { background: var(--bad-fill); color: var(--bad); }
.button {
  display: inline-flex; align-items: center; justify-content: center; min-height: 2.75rem; padding: 0.375rem 1rem; cursor: pointer;
  border: 1px solid var(--action); border-radius: 0.75rem; background: none; color: var(--action);
  font: inherit; font-weight: 600; text-decoration: none;
}
.button.filled { background: var(--action); color: var(--on-action); }
.button.danger { border-color: var(--bad); color: var(--bad); }
.title .button, .search .button, summary .button { padding-inline: 0.625rem; font-size: 0.875rem; }
.title .button { flex: auto; }
.button:active { opacity: 0.75; }
.facts, .menu, .table { padding: 0; overflow: hidden; }
.facts div, .menu a { display: flex; justify-content: space-between; gap: 1rem; padding: 0.75rem 1rem; }
.facts div + div, .menu li + li, tbody tr + tr { border-top: 1px solid var(--border); }
.facts dt { flex: none; max-width: 50%; color: var(--quiet); }
.facts dd { text-align: right; white-space: pre-line; font-variant-numeric: tabular-nums; }
.menu { list-style: none; }
.menu a { align-items: center; outline-offset: -3px; color: inherit; text-decoration: none; }
.menu a > :first-child { flex: 1; }
.menu a::after { content: '›' / ''; color: var(--quiet); font-size: 1.25rem; }
.menu a:is(:hover, :active), tbody tr:has(th a):is(:hover, :active) { background: var(--tint); }
.search { display: flex; gap: 0.5rem; }
.search .button { flex: none; }
.filter { display: flex; flex-wrap: wrap; padding: 0.25rem; border: 1px solid var(--border); border-radius: 0.75rem; background: var(--sunken); }
.filter a { flex: auto; padding: 0.75rem 0.375rem; border-radius: 0.5rem; color: var(--secondary); font-size: 0.875rem; text-align: center; text-decoration: none; }
.filter [aria-current=true] { background: var(--card); color: var(--action); font-weight: 600; }`;

/** On a phone each row becomes a small card: its name, then its labelled values. */
const TABLES = `
table { width: 100%; border-collapse: collapse; }
th, td { padding: 0.75rem 1rem; text-align: left; }
thead th { border-bottom: 1px solid var(--border); color: var(--quiet); font-size: 0.75rem; white-space: nowrap; }
tbody th { font-weight: 600; }
tbody tr { position: relative; }
tbody th a { text-decoration: none; }
tbody th a::after { content: ''; position: absolute; inset: 0; }
td { color: var(--secondary); }
.figure { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
@media (max-width: 599px) {
  thead, td:empty { display: none; }
  tbody tr { display: flex; flex-wrap: wrap; gap: 0.125rem 1rem; padding: 0.75rem 1rem; }
  tbody tr::before { content: ''; width: 100%; }
  tbody th { order: -2; flex: 1; padding: 0; }
  td:has(.pill) { order: -1; }
  td { padding: 0; color: var(--text); font-size: 0.875rem; }
  td:not(:has(.pill))::before { content: attr(data-label) ' '; color: var(--quiet); }
}`;

const FORMS = `
form.card { display: grid; grid-template-columns: minmax(0, 1fr); gap: 1rem; }
form.card h2 + .note { margin-top: -0.75rem; }
form.card .button { min-height: 3rem; }
fieldset { min-width: 0; margin: 0; padding: 0; border: 0; }
label, legend { display: block; padding: 0 0 0.25rem; font-size: 0.875rem; font-weight: 600; }
legend { padding: 0; font-size: 1rem; }
input, select, textarea {
  display: block; width: 100%; min-height: 3rem; padding: 0.6875rem 0.75rem; border: 1px solid var(--outline); border-radius: 0.75rem;
  background: var(--card); color: inherit; font: inherit;
}
input { text-overflow: ellipsis; }
select {
  appearance: none; padding-right: 2.5rem; text-overflow: ellipsis;
  background: var(--card) no-repeat right 0.875rem center url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='14' height='8'%3E%3Cpath d='m1 1 6 6 6-6' fill='none' stroke='%237C8BA1' stroke-width='2'/%3E%3C/svg%3E");
}
::file-selector-button { margin-right: 0.75rem; padding: 0; border: 0; background: none; color: var(--action); font: inherit; font-weight: 600; }
::placeholder { color: var(--quiet); }
[aria-invalid=true] { border-color: var(--bad); box-shadow: 0 0 0 1px var(--bad); }
.hint, .error { margin-top: 0.25rem; color: var(--quiet); font-size: 0.875rem; white-space: pre-line; }
.error { color: var(--bad); }
.hint:empty { display: none; }
.check { display: flex; align-items: center; gap: 0.75rem; min-height: 2.75rem; padding: 0; font-size: 1rem; font-weight: 400; cursor: pointer; }
.check input { flex: none; width: 1.5rem; height: 1.5rem; min-height: 0; margin: 0; accent-color: var(--action); }
.check + p { margin: -0.375rem 0 0 2.25rem; }
.checks { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, 13rem), 1fr)); column-gap: 1rem; }
.folded { border-top: 1px solid var(--border); }
.folded summary { padding: 0.75rem 0; margin-bottom: -0.75rem; color: var(--action); font-weight: 600; cursor: pointer; }
.folded[open] summary { margin-bottom: 0; }
.row { display: grid; grid-template-columns: 3fr 2fr; gap: 0.5rem; margin-top: 0.5rem; }
.row input { padding-inline: 0.5rem; }
.row label { font-size: 0.75rem; white-space: nowrap; }
.row + .row label { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); }
@media (min-width: 600px) {
  .inside form.card { padding: 1.5rem; }
  .inside form.card > * { max-width: 36rem; }
  .inside form.card .button { justify-self: start; min-width: 10rem; }
}`;

export const STYLES = COLOURS + FRAME + PIECES + TABLES + FORMS;
