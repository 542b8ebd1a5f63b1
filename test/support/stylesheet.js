// Jest resolves every CSS import to this module, because only a bundler can compile Tailwind.
module.exports = {};
