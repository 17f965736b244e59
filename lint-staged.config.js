export default {
  '*.{js,cjs}': ['eslint --max-warnings 0 --no-warn-ignored', 'prettier --write'],
  '*.{json,md,css}': 'prettier --write',
};
