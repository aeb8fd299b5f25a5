import { compile } from 'html-to-text';

const MAX_HTML_LENGTH = 20_000;
const MAX_ELEMENT_DEPTH = 50;

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: MAX_ELEMENT_DEPTH },
  selectors: [
    { selector: 'a', format: 'inline' },
    ...['img', 'hr', 'script', 'style'].map(selector => ({
      selector,
      format: 'skip',
    })),
    // The default formats add capitals, bullets and quote marks.
    ...'h1 h2 h3 h4 h5 h6 ul ol li blockquote td th'
      .split(' ')
      .map(selector => ({ selector, format: 'block' })),
  ],
});

/** One line of text, without tags, entities or control characters. */
export const toPlainText = (html: string): string =>
  convertHtml(html.slice(0, MAX_HTML_LENGTH))
    .replace(/\p{Bidi_Control}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
