export { Markdown } from './Markdown';
export { getPlainText } from './getPlainText';
