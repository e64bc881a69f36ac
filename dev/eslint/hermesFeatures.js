/** Hermes lacks parts of every edition after ES2022, so a newer built-in is rejected unless listed. */
const NEWER_LIBRARY_FILE = /lib\.es(202[3-9]|20[3-9]\d|next)\./;
const SUPPORTED_NEWER_MEMBERS = ['findLast', 'findLastIndex', 'toReversed', 'toSpliced', 'with'];

const SUPPORTED_INTL_MEMBERS = [
  'Collator',
  'DateTimeFormat',
  'NumberFormat',
  'getCanonicalLocales',
];
const MISSING_INTL_METHODS = ['formatRange', 'formatRangeToParts'];

/** The DOM and Node typings declare these, but neither Hermes, React Native nor Expo defines them. */
const MISSING_GLOBALS = [
  'Atomics',
  'Buffer',
  'CompressionStream',
  'crypto',
  'DecompressionStream',
  'document',
  'DOMParser',
  'indexedDB',
  'localStorage',
  'sessionStorage',
  'SharedArrayBuffer',
  'WebAssembly',
  'Worker',
];
const GLOBAL_OBJECTS = ['global', 'globalThis', 'window'];

/** The compiler's `lib` option cannot do this, because dependencies' typings load newer libraries. */
module.exports = {
  meta: { type: 'problem', messages: { missing: '{{name}} is not known to exist on Hermes.' } },
  create(context) {
    const { getSymbolAtLocation } = context.sourceCode.parserServices;

    function isDeclaredOnlyIn(node, pathPattern) {
      const declarations = getSymbolAtLocation(node)?.declarations ?? [];
      const paths = declarations.map((declaration) => declaration.getSourceFile().fileName);
      return paths.length > 0 && paths.every((path) => pathPattern.test(path));
    }

    function isMissingMember({ object, property }) {
      if (object.name === 'Intl') return !SUPPORTED_INTL_MEMBERS.includes(property.name);
      if (GLOBAL_OBJECTS.includes(object.name)) return MISSING_GLOBALS.includes(property.name);
      if (SUPPORTED_NEWER_MEMBERS.includes(property.name)) return false;
      if (MISSING_INTL_METHODS.includes(property.name))
        return isDeclaredOnlyIn(property, /\.intl\./);
      return isDeclaredOnlyIn(property, NEWER_LIBRARY_FILE);
    }

    const reportMissing = (node) =>
      context.report({ node, messageId: 'missing', data: { name: node.name } });

    return {
      'MemberExpression[computed=false]'(node) {
        if (isMissingMember(node)) reportMissing(node.property);
      },
      [`Identifier[name=/^(${MISSING_GLOBALS.join('|')})$/]:not(.property, .key)`](node) {
        if (isDeclaredOnlyIn(node, /node_modules/)) reportMissing(node);
      },
    };
  },
};
