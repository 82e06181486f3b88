module.exports = {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Marks each module by an assignment instead of a call to Object.defineProperty, which needs less bytecode.
    env: { production: { assumptions: { enumerableModuleMeta: true } } },
};
