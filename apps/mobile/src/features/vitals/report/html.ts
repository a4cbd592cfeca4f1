/** Markup that `html` built. Anything else that is put into a page is text. */
export class Html {
    constructor(readonly source: string) {}
}

type Content = Html | string | number | false | null | undefined | Content[];

function render(content: Content): string {
    if (content instanceof Html) return content.source;
    if (Array.isArray(content)) return content.map(render).join('');
    if (!content && content !== 0) return '';
    return String(content).replace(
        /[&<>"']/g,
        (character) => `&#${character.charCodeAt(0)};`,
    );
}

/** Escapes every value, so that a note or a name can never become markup. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Html {
    return new Html(
        parts.map((part, index) => part + render(values[index])).join(''),
    );
}

/** A printed page loads nothing and runs nothing, whatever a note may hold. */
export const PAGE_POLICY = "default-src 'none'; style-src 'unsafe-inline'";
