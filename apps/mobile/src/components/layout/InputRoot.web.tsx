// The browser build loads no gesture or animation library: they would add a third to its script.
export { Fragment as InputRoot } from 'react';
