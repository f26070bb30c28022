const LINE_TERMINATOR = /\r\n|[\n\r\u2028\u2029]/;

/** Emphasis, code, links, HTML, entities, tables, math and heading marks. Their full-width forms are not syntax. */
const INLINE_SYNTAX = /[\\`*_~[\]<|$#]|&(?=#?\w+;)/g;
/** GitHub Flavored Markdown links a bare URL and then prints the backslashes in it, so such a URL must not be linked. */
const URL_WITH_ESCAPES = /(?::(?=\/\/)|(?<=www)\.)(?=[^ \t]*\\)/gi;
/** The start of a quote, bullet, rule, heading underline or table delimiter row. */
const BLOCK_MARKER = /^(\s*)([>+=:-])/;
const LIST_NUMBER = /^(\s*\d+)([.)])(?=\s|$)/;
const INDENTATION = /^[ \t]+/;
const NO_BREAK_SPACE = "\u00a0";

/** Indentation becomes no-break spaces, because Markdown removes it or starts a code block. */
function escapeLine(line: string): string {
  return line
    .trimEnd()
    .replace(INLINE_SYNTAX, "\\$&")
    .replace(URL_WITH_ESCAPES, "\\$&")
    .replace(BLOCK_MARKER, "$1\\$2")
    .replace(LIST_NUMBER, "$1\\$2")
    .replace(INDENTATION, (indentation) => NO_BREAK_SPACE.repeat(indentation.length));
}

/** Returns Markdown that renders as `text` on one line. */
export function escapeMarkdownLine(text: string): string {
  return escapeLine(text.split(LINE_TERMINATOR).join(" "));
}

/** Returns Markdown that renders as `text`, with its line breaks (two trailing spaces) and paragraphs. */
export function escapeMarkdown(text: string): string {
  return text
    .split(LINE_TERMINATOR)
    .map(escapeLine)
    .map((line, index, lines) => (line && lines[index + 1] ? `${line}  ` : line))
    .join("\n");
}

/** Indents the continuation lines of `markdown`, which keeps them inside the item. */
export function formatListItem(markdown: string): string {
  return `- ${markdown.replace(/\n(?=.)/g, "\n  ")}`;
}
