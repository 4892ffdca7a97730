import { join } from 'node:path';
import express, { Router } from 'express';
import { emailOf, SIGN_IN_CODE, waysIn } from '../people';

const buttons = waysIn.map(
  ({ role, person, toTry }) =>
    `<button id="${person}" value="${emailOf(person)}"><b>${role}</b> ${toTry}</button>`,
);

const page = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Cloud Retail ERP demo</title>
<link rel="stylesheet" href="/demo/entrance.css">
<script type="module" src="/demo/enter.js"></script>
<main data-code="${SIGN_IN_CODE}">
  <h1>Who would you like to be?</h1>
  <p>A grocer with three branches and three months of made-up trade. Come back to /demo to change roles.</p>
  ${buttons.join('\n  ')}
  <p role="alert"></p>
</main>`;

/** A page that signs the browser in as any role with one tap. */
export const entrance = Router()
  .get('/', (_request, response) => void response.send(page))
  .use(express.static(join(import.meta.dirname, 'public')));
