const FRAMES_KEPT = 8;

const ERROR_NAME = /^[A-Za-z]{0,40}(Error|Exception)$/;
const ERROR_CODE = /^(ERR|E|SQLITE)_[A-Z_]{1,60}$/;
const KNOWN_CAUSE =
  /database or disk is full|database is locked|disk I\/O error|disk image is malformed|(UNIQUE|CHECK|FOREIGN KEY|NOT NULL) constraint failed|No space left|out of memory|is not a function/;
const FRAME =
  /^\s*(?:at )?(?:([\w$.<>]{1,60})(?: \(|@))?.*?([\w.-]{1,80}(?:\.[jt]sx?|bundle))\S*?(:\d+:\d+)\)?$/;

function framesOf({ stack = '', message }: Error): string[] {
  return stack
    .slice(stack.includes(message) ? stack.indexOf(message) + message.length : 0)
    .split('\n')
    .filter((line) => line.length < 500 && !message.includes(line))
    .flatMap((line) => {
      const [, name = '?', file, place] = FRAME.exec(line) ?? [];
      return file ? `${name} (${file}${place})` : [];
    })
    .slice(0, FRAMES_KEPT);
}

/**
 * An error's kind and its place in the code. Its message may quote a note or a position, so of that
 * only a few fixed phrases are kept.
 */
export function outlineError(error: unknown): string {
  if (!(error instanceof Error)) return `Thrown ${typeof error}`;
  const heading = [
    ERROR_NAME.exec(error.name)?.[0] ?? 'Error',
    'code' in error && ERROR_CODE.exec(String(error.code))?.[0],
    KNOWN_CAUSE.exec(error.message)?.[0],
  ];
  return [heading.filter(Boolean).join(': '), ...framesOf(error)].join('\n');
}
