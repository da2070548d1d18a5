module.exports = {
  printWidth: 150,
};
