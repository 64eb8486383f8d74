import typescript from 'typescript';

import { missingGlobals, missingMethods, missingStaticMembers } from './missingPhoneApis.js';

const { TypeFlags } = typescript;

const message = 'Hermes or React Native lacks this API, so it fails only on a phone.';

function listUnionTypes(context, node) {
  const type = context.sourceCode.parserServices.getTypeAtLocation(node);
  return type.isUnion() ? type.types : [type];
}

function canRenderAsText(type) {
  return type.isLiteral() ? !type.value : Boolean(type.flags & (TypeFlags.String | TypeFlags.Number));
}

const rules = {
  'no-leaked-text': {
    create: (context) => ({
      ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > [operator="&&"]'({ left }) {
        if (listUnionTypes(context, left).some(canRenderAsText))
          context.report({
            node: left,
            message: "'' or 0 would render outside <Text>: use a boolean condition.",
          });
      },
    }),
  },
  'no-iterator-helpers': {
    create: (context) => ({
      'CallExpression > MemberExpression.callee[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]'({
        object,
        property,
      }) {
        if (listUnionTypes(context, object).some((type) => /Iterator|Generator/.test(type.symbol?.name)))
          context.report({ node: property, message });
      },
    }),
  },
};

/** Reports code that works in Node and browsers and fails on a phone. It needs type information. */
export const phoneLintConfig = {
  plugins: { phone: { rules } },
  rules: {
    'phone/no-iterator-helpers': 'error',
    'phone/no-leaked-text': 'error',
    'no-restricted-globals': ['error', ...missingGlobals.map((name) => ({ name, message }))],
    'no-restricted-properties': [
      'error',
      ...missingMethods.map((property) => ({ property, message })),
      ...Object.entries(missingStaticMembers).flatMap(([object, properties]) =>
        properties.map((property) => ({ object, property, message })),
      ),
    ],
    'no-restricted-syntax': [
      'error',
      { selector: 'Literal[regex.flags=/v/]', message },
      {
        selector:
          'JSXOpeningElement:matches([name.name=/^(ScrollView|FlashList)$/], [name.property.name="ScrollView"]):not(:has(JSXAttribute[name.name="keyboardShouldPersistTaps"]))',
        message:
          'Set keyboardShouldPersistTaps: by default, a scroll view consumes taps while the hardware scanner input has the focus.',
      },
    ],
  },
};
