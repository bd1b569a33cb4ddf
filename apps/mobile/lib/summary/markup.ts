import escapeHtml from 'escape-html';

/** HTML that is ready for the page. Only `html` makes it, so any plain string is escaped. */
class Markup {
  constructor(readonly source: string) {}
}

export type { Markup };
export type Content = Markup | string | number | false | null | undefined | readonly Content[];

function sourceOf(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (typeof content === 'object' && content) return content.map(sourceOf).join('');
  return content || content === 0 ? escapeHtml(String(content)) : '';
}

export const html = (parts: TemplateStringsArray, ...contents: Content[]): Markup =>
  new Markup(parts.map((part, index) => part + sourceOf(contents[index])).join(''));

export const section = (title: string, ...contents: Content[]): Markup =>
  html`<section>
    <h2>${title}</h2>
    ${contents}
  </section>`;

export const paragraph = (text: Content): Content => text && html`<p>${text}</p>`;

export const remark = (text: Content): Content => text && html`<p class="remark">${text}</p>`;

export const table = (headings: readonly string[], rows: readonly Content[][]): Markup =>
  html`<table>
    <thead>
      <tr>
        ${headings.map((heading) => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    ${rows.map(
      (cells) =>
        html`<tr>
          ${cells.map((cell) => html`<td>${cell}</td>`)}
        </tr>`,
    )}
  </table>`;
