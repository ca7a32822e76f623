/** The certificate's printed page: one A4 landscape sheet in Arabic and English. */
import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';

import type { Certificate } from '@/src/api/courses';
import { type TranslationKey, i18n } from '@/src/locale/i18n';
import { lightColors as colors } from '@/src/theme/colors';
import { buildLogoMarkup } from '@/src/theme/logo';

export const PAGE_SIZE = { width: 842, height: 595 };

/** TrueType files, as base64. */
export interface CertificateFonts {
  heading: string;
  regular: string;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (symbol) => `&#${symbol.charCodeAt(0)};`);
}

function renderBilingual(arabic: string, english: string): string {
  return `<div class="pair"><span lang="ar" dir="rtl">${escapeHtml(arabic)}</span><i></i><span lang="en" dir="ltr">${escapeHtml(english)}</span></div>`;
}

function renderLabel(key: TranslationKey): string {
  return renderBilingual(
    i18n.t(key, { lng: 'ar' }),
    i18n.t(key, { lng: 'en' }),
  );
}

/** Shrinks text longer than `fullSizeLength`, so that 80 characters still fit the page. */
function renderTypedText(
  className: string,
  text: string,
  maxSize: number,
  fullSizeLength: number,
): string {
  const size = maxSize * Math.min(1, fullSizeLength / text.length) ** 0.55;
  return `<div class="typed ${className}" dir="auto" style="font-size:${size.toFixed(2)}vw">${escapeHtml(text)}</div>`;
}

// Every length is in vw, because iOS and Android lay the page out at different pixel widths.
function buildStyles(fonts: CertificateFonts): string {
  return `
@font-face { font-family: Heading; src: url(data:font/ttf;base64,${fonts.heading}); }
@font-face { font-family: Regular; src: url(data:font/ttf;base64,${fonts.regular}); }
@page { size: ${PAGE_SIZE.width}pt ${PAGE_SIZE.height}pt; margin: 0; }
* { box-sizing: border-box; margin: 0; font-weight: normal; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { height: 70vw; padding: 2.4vw 2.4vw 1.8vw; overflow: hidden; color: ${colors.text}; background: ${colors.page}; font: 1.7vw/1.5 Regular, sans-serif; text-align: center; }
main { display: flex; flex-direction: column; height: 100%; overflow: hidden; border: 0.25vw solid ${colors.brand}; border-radius: 2.8vw; }
header { display: flex; align-items: center; justify-content: space-between; padding: 2.4vw 5vw; color: ${colors.onDark}; background: ${colors.heroStart}; border-bottom: 0.8vw solid ${colors.primaryStart}; }
header svg { width: 9.5vw; height: 9.5vw; }
header div { flex: 1; text-align: start; }
h1 { font: 3vw/1.4 Heading, sans-serif; }
h1:lang(ar) { font-size: 4.2vw; line-height: 1.2; }
section { display: flex; flex: 1; flex-direction: column; align-items: center; justify-content: center; padding: 0 6vw; }
.pair { display: flex; align-items: center; justify-content: center; color: ${colors.secondaryText}; }
.pair i { width: 0.5vw; height: 0.5vw; margin: 0 1.1vw; border-radius: 50%; background: ${colors.primaryStart}; }
.typed { max-width: 100%; font-family: Heading, sans-serif; line-height: 1.5; overflow-wrap: anywhere; }
.learner { min-width: 45%; margin-bottom: 2vw; color: ${colors.brand}; border-bottom: 0.2vw solid ${colors.accentTint}; }
.level { margin-top: 0.8vw; padding: 0.4vw 2.2vw; border-radius: 3vw; background: ${colors.accentSurface}; }
footer { display: flex; align-items: flex-end; padding: 0 4vw 2.6vw; font-size: 1.35vw; }
footer > div { flex: 1; min-width: 0; }
footer .value { margin: 0 2vw 0.5vw; padding-bottom: 0.4vw; border-bottom: 0.15vw solid ${colors.inputBorder}; font-size: 1.5vw; }
footer .value .pair { color: ${colors.text}; }
footer .seal { flex: 0 0 20vw; }
.seal svg { display: block; width: 9.5vw; height: 9.5vw; margin: 0 auto 0.4vw; }`;
}

function renderSeal(): string {
  return `<svg viewBox="0 0 100 100">
<circle cx="50" cy="50" r="44" fill="${colors.primaryStart}" stroke="${colors.primaryStart}" stroke-width="11" stroke-linecap="round" stroke-dasharray="0 11.52"/>
<circle cx="50" cy="50" r="37" fill="${colors.primaryEnd}" stroke="${colors.onDark}" stroke-width="1.5"/>
<path d="M34 51l11 11 21-23" fill="none" stroke="${colors.heroEnd}" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
}

function renderTitle(language: 'ar' | 'en'): string {
  const t = i18n.getFixedT(language);
  return `<div lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}"><h1>${t('certificate.heading')}</h1><p>${t('certificate.issuer')}</p></div>`;
}

export function buildCertificateHtml(
  certificate: Certificate,
  fonts: CertificateFonts,
): string {
  const issueDate = renderBilingual(
    format(certificate.createdAt, 'd MMMM yyyy', { locale: ar }),
    format(certificate.createdAt, 'd MMMM yyyy', { locale: enGB }),
  );
  return `<!doctype html>
<html lang="ar" dir="rtl">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(certificate.serial)}</title>
<style>${buildStyles(fonts)}</style>
</head>
<body><main>
<header>${renderTitle('ar')}<svg viewBox="0 0 100 100">${buildLogoMarkup(colors.onDark)}</svg>${renderTitle('en')}</header>
<section>
${renderLabel('certificate.awardedTo')}
${renderTypedText('learner', certificate.learnerName, 6, 24)}
${renderLabel('certificate.forCourse')}
${renderTypedText('course', certificate.courseTitle, 3.8, 36)}
<div class="level">${renderLabel(`academy.level.${certificate.level}`)}</div>
</section>
<footer>
<div><div class="value">${renderTypedText('teacher', certificate.teacherName, 2, 26)}</div>${renderLabel('certificate.teacher')}</div>
<div class="seal">${renderSeal()}<p dir="ltr">${escapeHtml(certificate.serial)}</p></div>
<div><div class="value">${issueDate}</div>${renderLabel('certificate.issuedOn')}</div>
</footer>
</main></body>
</html>`;
}
