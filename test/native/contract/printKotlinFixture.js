// Kotlin's standard library has no JSON parser, so the fixture is compiled in as maps and lists.
const contract = require('../fixtures/contract.json');

const toKotlin = value => {
  if (Array.isArray(value)) {
    return `listOf<Any>(${value.map(toKotlin).join(', ')})`;
  }
  if (typeof value === 'object') {
    const pairs = Object.entries(value).map(
      ([key, item]) => `${toKotlin(key)} to ${toKotlin(item)}`,
    );
    return `mapOf<String, Any>(${pairs.join(', ')})`;
  }
  return Number.isInteger(value)
    ? `${value}L`
    : JSON.stringify(value).replaceAll('$', '\\$');
};

console.log(`val fixture = ${toKotlin(contract)}`);
