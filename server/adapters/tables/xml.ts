// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- saxen ships no types
/// <reference path="./saxen.d.ts" />
import { StringDecoder } from 'node:string_decoder';
import { Parser } from 'saxen';

type Attributes = Record<string, string | undefined>;

interface Visitor {
  open?: (tag: string, attributes: () => Attributes) => void;
  /** `text` is what stood directly before the closing tag. */
  close?: (tag: string, text: string) => void;
  isDone?: () => boolean;
}

const CHUNK_BYTES = 64 * 1024;
const withoutPrefix = (name: string) => name.slice(name.indexOf(':') + 1);

/** Goes through a document's tags without building it. Names lose their namespace prefixes. */
export function walkXml(bytes: Uint8Array | undefined, { open, close, isDone }: Visitor) {
  if (!bytes) return;
  let text = '';
  const parser = new Parser()
    .on('openTag', (name, attributes, decode) => {
      text = '';
      open?.(withoutPrefix(name), () => {
        const decoded: Attributes = {};
        const raw = attributes();
        for (const key in raw) decoded[withoutPrefix(key)] = decode(raw[key] ?? '');
        return decoded;
      });
    })
    .on('text', (part, decode) => (text += decode(part)))
    .on('cdata', (part) => (text += part))
    .on('closeTag', (name) => close?.(withoutPrefix(name), text));

  const decoder = new StringDecoder('utf8');
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    parser.write(decoder.write(bytes.subarray(at, at + CHUNK_BYTES)));
    if (isDone?.()) return;
  }
  parser.end();
}

/** The attributes of each `tag` inside a `parent`. */
export function elementsOf(bytes: Uint8Array | undefined, parent: string, tag: string) {
  const found: Attributes[] = [];
  let inside = false;
  walkXml(bytes, {
    open(name, attributes) {
      if (name === parent) inside = true;
      else if (inside && name === tag) found.push(attributes());
    },
    close: (name) => (inside &&= name !== parent),
  });
  return found;
}
