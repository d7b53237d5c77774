import type { SignInSlip } from '@kp/contract/api/rosterImport';
import { formatLogin } from '@kp/contract/rules/accounts';
import { SERVER_URL } from '../../../config/server';
import { printHtml } from '../../../services/printing';

const STYLE = `
  @page { margin: 10mm }
  body { margin: 0; font: 9pt sans-serif }
  section { display: inline-block; box-sizing: border-box; width: 50%; padding: 5mm;
    border: 1px dashed gray; vertical-align: top; break-inside: avoid; overflow-wrap: anywhere }
  h2 { margin: 0; font-size: 13pt }
  p { margin: 1.5mm 0 0 }
  b { display: block; font: bold 13pt monospace }`;

const escapeHtml = (text: string) => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

// A slip is in all three languages, since its reader has not chosen one yet.
const slipHtml = ({ displayName, children, login, temporaryPassword }: SignInSlip) => `<section>
  <h2>${escapeHtml(displayName)}</h2>
  <p>${escapeHtml(children.join('; '))}</p>
  <p>Ünvan · Address · Адрес<b>${escapeHtml(SERVER_URL)}</b></p>
  <p>Login · Логин<b>${escapeHtml(formatLogin(login))}</b></p>
  <p>Şifrə · Password · Пароль<b>${escapeHtml(temporaryPassword)}</b></p>
</section>`;

export const printSlips = (slips: SignInSlip[]) =>
  printHtml(
    `<!doctype html><meta charset="utf-8"><style>${STYLE}</style>${slips.map(slipHtml).join('')}`,
  );
