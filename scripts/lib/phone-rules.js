// ESLint rules against what a browser accepts and a phone does not.
import globals from 'globals';
import ts from 'typescript';

const { BigInt: BIG_INT, NumberLike, StringLike, Object: OBJECT } = ts.TypeFlags;

const partsOf = (type) => (type?.isUnion() ? type.types : type ? [type] : []);
const mayBe = (type, flags) =>
  partsOf(type).some((part) => part.flags & flags && part.value !== '');

function isInText({ parent }) {
  if (!parent || parent.type === 'JSXAttribute') return false;
  if (parent.type !== 'JSXElement') return isInText(parent);
  return /Text$|^Badge$/.test(parent.openingElement.name.name);
}

const noBareText = {
  meta: { messages: { bare: 'A phone draws strings and numbers only inside <Text>.' } },
  create(context) {
    const { program, esTreeNodeToTSNodeMap } = context.sourceCode.parserServices;
    const checker = program.getTypeChecker();
    const report = (node) => context.report({ node, messageId: 'bare' });

    return {
      JSXText: (node) => node.value.trim() && !isInText(node) && report(node),
      ':matches(JSXElement, JSXFragment) > JSXExpressionContainer'(node) {
        if (isInText(node) || node.expression.type === 'JSXEmptyExpression') return;
        const child = esTreeNodeToTSNodeMap.get(node.expression);
        const type = checker.getTypeAtLocation(child);
        // Only ReactNode may be a bigint: a child that is passed on, and checked where it is written.
        if (!mayBe(type, StringLike | NumberLike) || mayBe(type, BIG_INT)) return;
        const wanted = checker.getContextualType(child);
        if (!wanted || mayBe(wanted, OBJECT)) report(node);
      },
    };
  },
};

const ON_A_PHONE_TOO =
  /^((set|clear)(Timeout|Interval)|(request|cancel)AnimationFrame|Abort(Controller|Signal)|Text(En|De)coder|URL(SearchParams)?|Blob|Crypto|FormData|console|performance|queueMicrotask|structuredClone)$/;

const notInHermes = [
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
  { object: 'AbortSignal' },
  ...['formatToParts', 'formatRange', 'throwIfAborted', 'randomUUID'].map((property) => ({
    property,
  })),
];

export const phoneRules = {
  plugins: { phone: { rules: { 'no-bare-text': noBareText } } },
  rules: {
    'phone/no-bare-text': 'error',
    'no-restricted-globals': [
      'error',
      ...Object.keys(globals.browser)
        .filter((name) => !ON_A_PHONE_TOO.test(name))
        .map((name) => ({ name, message: 'Only a .web twin may use the browser.' })),
    ],
    'no-restricted-properties': [
      'error',
      ...notInHermes.map((use) => ({ ...use, message: 'A phone lacks it.' })),
    ],
  },
};
