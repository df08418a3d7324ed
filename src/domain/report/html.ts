/** Markup that is safe to insert. Only `markup` and `trustMarkup` create it. */
export interface Html {
  readonly markup: string;
}

type HtmlContent = Html | string | number | false | null | undefined | HtmlContent[];

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** For element content and double-quoted attributes. */
const escapeText = (text: string): string =>
  text.replace(/[&<>"]/g, (character) => ENTITIES[character]);

const serializeContent = (content: HtmlContent): string => {
  if (content === false || content === null || content === undefined) return '';
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  return typeof content === 'object' ? content.markup : escapeText(String(content));
};

/**
 * A template tag that escapes every interpolated string, so users' text always stays text.
 * It is not named `html`, because Prettier would reformat the templates and change their spacing.
 */
export const markup = (literals: TemplateStringsArray, ...contents: HtmlContent[]): Html => ({
  markup: literals.map((literal, index) => literal + serializeContent(contents[index])).join(''),
});

/** For text that the app generated itself, such as the style sheet. */
export const trustMarkup = (text: string): Html => ({ markup: text });
