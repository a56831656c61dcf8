/** Writes the backend's address into the bundle. See docs/phone.md. */
const inlineBackendAddress = ({ types }, { address }) => ({
  visitor: {
    ReferencedIdentifier(path) {
      if (path.node.name === '__TTR_BACKEND__') {
        path.replaceWith(types.stringLiteral(address));
      }
    },
  },
});

module.exports = api => {
  const address = api.cache.using(() => process.env.TTR_BACKEND ?? '');
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [inlineBackendAddress, { address: address.replace(/\/+$/, '') }],
      // zod needs it.
      '@babel/plugin-transform-export-namespace-from',
      // Must be last.
      'react-native-worklets/plugin',
    ],
  };
};
