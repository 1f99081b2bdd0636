import type { TFunction } from 'i18next';

import type { SignInCard, SignInCardBatch } from '../../../api/generated/endpoints.schemas';
import { joinCaption } from '../../../lib/text';

type Translate = TFunction<['cards', 'auth']>;

/** Ten cards on an A4 or Letter page, in black only, with dashed lines to cut along. */
const STYLE = `
@page { margin: 10mm }
* { box-sizing: border-box; margin: 0 }
body { font: 9pt/1.3 sans-serif; color: #000; overflow-wrap: anywhere }
section { display: flex; page-break-inside: avoid }
article { width: 50%; min-height: 50mm; padding: 4mm 5mm; border: 0.2mm dashed #777 }
h2 { font-size: 14pt; padding: 0.5mm 0 1mm; border-bottom: 0.5mm solid }
table { margin: 1.5mm 0; border-spacing: 0 0.5mm }
th { width: 22mm; padding: 0; font-size: 9pt; font-weight: normal; text-align: left }
td { font: bold 13pt/1.25 Menlo, monospace; letter-spacing: 0.08em }
p { font-size: 8pt }`;

function renderElement(tag: string, text: string): string {
  const escapedText = text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
  return `<${tag}>${escapedText}</${tag}>`;
}

function renderField(label: string, value: string): string {
  return `<tr>${renderElement('th', label)}${renderElement('td', value)}</tr>`;
}

function renderCard({ user, password }: SignInCard, batch: SignInCardBatch, t: Translate): string {
  const groupNames = user.groups.map((group) => group.name);
  return `<article>
${renderElement('p', joinCaption(t('auth:appName'), batch.organisationName, ...groupNames))}
${renderElement('h2', user.displayName)}
<table>
${renderField(t('auth:clubCode'), batch.clubCode)}
${renderField(t('auth:loginId'), user.loginId)}
${renderField(t('auth:password'), password)}
</table>
${renderElement('p', t('instructions'))}
</article>`;
}

export function buildCardsHtml(batch: SignInCardBatch, t: Translate): string {
  const cards = batch.cards.map((card) => renderCard(card, batch, t));
  const rows = [];
  for (let index = 0; index < cards.length; index += 2) {
    rows.push(`<section>${cards.slice(index, index + 2).join('')}</section>`);
  }
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
${renderElement('title', t('title', { count: cards.length }))}
<style>${STYLE}</style>
</head>
<body>${rows.join('')}</body>
</html>`;
}
