import sax from 'sax';

/** Names have no namespace prefix. */
export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  text: string;
}

function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Visits each element called `name`. It keeps no other element, so a large sheet fits in memory. */
export function forEachElement(
  content: Uint8Array | undefined,
  name: string,
  visitElement: (element: XmlElement) => void,
): void {
  const openElements: XmlElement[] = [];
  const parser = sax.parser(true);
  parser.onopentag = (tag) => {
    const tagName = removePrefix(tag.name);
    if (openElements.length === 0 && tagName !== name) return;
    const attributes = Object.fromEntries(
      Object.entries(tag.attributes).map(([key, value]) => [removePrefix(key), String(value)]),
    );
    const element = { name: tagName, attributes, children: [], text: '' };
    openElements.at(-1)?.children.push(element);
    openElements.push(element);
  };
  parser.ontext = (text) => {
    const element = openElements.at(-1);
    if (element) element.text += text;
  };
  parser.onclosetag = () => {
    const element = openElements.pop();
    if (element && openElements.length === 0) visitElement(element);
  };
  parser.onerror = (error) => {
    throw error;
  };
  parser.write(new TextDecoder().decode(content)).close();
}
