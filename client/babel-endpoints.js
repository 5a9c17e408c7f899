// A contract's schemas need zod, which the app never runs. So in the app's build a contract keeps
// only its endpoints, and each of those only what it takes to call it.
const KEPT = ["method", "path", "since", "fieldsSince"];
const CONTRACT = /core[\\/]src[\\/]contracts[\\/][^\\/]+$/;

function endpointsIn(statement) {
  const declared = statement.declaration?.declarations?.[0];
  if (!declared?.id.name?.endsWith("Api")) return null;
  // Past `as const satisfies Endpoints`.
  return declared.init.expression.expression.properties;
}

module.exports = () => ({
  visitor: {
    Program({ node }, { filename }) {
      if (!CONTRACT.test(filename)) return;
      node.body = node.body.filter(endpointsIn);
      for (const { value } of node.body.flatMap(endpointsIn)) {
        value.properties = value.properties.filter(({ key }) => KEPT.includes(key.name));
      }
    },
  },
});
