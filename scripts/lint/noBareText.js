const { TypeFlags } = require('typescript');

/** Components that take any children, and put them into a `Text`. */
const HOLDS_TEXT = /^(Text|AppText|LiveText|Banner|Pill)$/;

const membersOf = (type) => (type.isUnion() ? type.types : [type]);
const isReactNode = (type) => membersOf(type).some(({ symbol }) => symbol?.name === 'ReactPortal');
// React draws nothing for the empty string that `text && <Line />` can give.
const isText = ({ flags, value }) =>
  value !== '' && flags & (TypeFlags.StringLike | TypeFlags.NumberLike);

/** A browser draws text anywhere, so its tests miss what a phone takes only inside a `Text`. */
module.exports = {
  meta: { type: 'problem', messages: { bare: 'A phone draws text only inside AppText.' } },
  create(context) {
    const { sourceCode } = context;
    const { getTypeAtLocation: typeOf, program } = sourceCode.parserServices;
    const checker = program.getTypeChecker();

    function mayBeText(node) {
      if (node.type === 'ConditionalExpression')
        return mayBeText(node.consequent) || mayBeText(node.alternate);
      // Children that are passed on were checked where they were written.
      if (node.type === 'LogicalExpression' && isReactNode(typeOf(node.left)))
        return mayBeText(node.right);
      return !isReactNode(typeOf(node)) && membersOf(typeOf(node)).some(isText);
    }

    function holdsText({ openingElement: { name } }) {
      if (HOLDS_TEXT.test(name.name)) return true;
      const [props] = typeOf(name).getCallSignatures()[0]?.parameters ?? [];
      const children = props && checker.getTypeOfSymbol(props).getProperty('children');
      return children && isText(checker.getTypeOfSymbol(children));
    }

    function requireHolder(node) {
      const holder = sourceCode.getAncestors(node).findLast(({ type }) => type === 'JSXElement');
      if (!holder || !holdsText(holder)) context.report({ node, messageId: 'bare' });
    }

    return {
      JSXText(node) {
        // JSX drops only the white space that holds a line break.
        if (node.value.trim() !== '' || !node.value.includes('\n')) requireHolder(node);
      },
      ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > :expression'(node) {
        if (mayBeText(node)) requireHolder(node);
      },
    };
  },
};
