import { getLinkPageUrl, type Language } from '@nookwell/contract';
import escapeHtml from 'escape-html';
import type { Mail } from './mailer.ts';

/** Every value is plain text. */
interface MailContent {
    to: string;
    language: Language;
    subject: string;
    heading: string;
    paragraphs: string[];
    /** Shown large, for the reader to type or copy. */
    code?: string;
    action?: { label: string; url: string };
    footer?: string;
}

const FONT_FAMILY = "Manrope,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

// Mail clients drop most of a style sheet, so the light colours are inline and only the dark ones are here.
const DARK_STYLES = `@media (prefers-color-scheme: dark) {
.page { background: #000000 !important; color: #F7F6F3 !important; }
.card { background: #1C1C1B !important; }
.action { background: #F7F6F3 !important; color: #000000 !important; }
.footer { color: #A6A49F !important; }
}`;

// The mark is drawn with borders, since mail clients block images and SVG.
const LOGO_MARK = `<span style="display:inline-block;vertical-align:middle;width:16px;height:22px;margin-right:10px;border:2px solid;border-radius:10px 10px 2px 2px"><span style="display:block;width:4px;height:4px;margin:5px auto 0;border:2px solid;border-radius:4px"></span></span>`;

function renderParagraph(text: string): string {
    return `<p style="margin:0 0 16px">${escapeHtml(text)}</p>`;
}

function renderCode(code: string): string {
    return `<p class="card" style="margin:24px 0;padding:28px 12px;border-radius:24px;background:#F4F3F0;font-size:32px;line-height:40px;font-weight:700;letter-spacing:5px;text-align:center">${escapeHtml(code)}</p>`;
}

function renderAction({ label, url }: { label: string; url: string }): string {
    return `<a class="action" href="${escapeHtml(url)}" style="display:block;margin:24px 0;padding:16px 24px;border-radius:28px;background:#1F2021;color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none">${escapeHtml(label)}</a>`;
}

function renderFooter(text: string): string {
    return `<p class="footer" style="margin:24px 0 0;color:#62615E;font-size:14px;line-height:20px">${escapeHtml(text)}</p>`;
}

function renderHtml({ language, subject, heading, paragraphs, code, action, footer }: MailContent): string {
    return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(subject)}</title>
<style>${DARK_STYLES}</style>
</head>
<body class="page" style="margin:0;background:#FFFFFF;color:#1F2021">
<div style="max-width:480px;margin:0 auto;padding:32px 20px;font-family:${FONT_FAMILY};font-size:16px;line-height:24px;overflow-wrap:break-word">
<p style="margin:0 0 36px;font-size:20px;font-weight:700">${LOGO_MARK}<span style="vertical-align:middle">Nookwell</span></p>
<h1 style="margin:0 0 16px;font-size:28px;line-height:34px;font-weight:600">${escapeHtml(heading)}</h1>
${paragraphs.map(renderParagraph).join('\n')}
${code ? renderCode(code) : ''}
${action ? renderAction(action) : ''}
${footer ? renderFooter(footer) : ''}
</div>
</body>
</html>`;
}

function renderText({ heading, paragraphs, code, action, footer }: MailContent): string {
    const blocks = [heading, ...paragraphs, code, action && `${action.label}: ${action.url}`, footer, 'Nookwell'];
    return blocks.filter(Boolean).join('\n\n');
}

export function renderMail(content: MailContent): Mail {
    return { to: content.to, subject: content.subject, text: renderText(content), html: renderHtml(content) };
}

/** A mail whose heading is its subject, and whose button opens the app without naming a record. */
export function renderNotificationMail(
    { email, language }: { email: string; language: Language },
    publicUrl: string,
    { actionLabel, ...texts }: Pick<MailContent, 'subject' | 'paragraphs' | 'footer'> & { actionLabel: string }
): Mail {
    const action = { label: actionLabel, url: getLinkPageUrl(publicUrl, language) };
    return renderMail({ ...texts, to: email, language, heading: texts.subject, action });
}
