import { openApiDocument } from './src/config/openApiDocument.js';

const { ErrorCode, PublicErrorCode } = openApiDocument.components.schemas;
const CONTRACT_CODES = [...ErrorCode.enum, ...PublicErrorCode.enum];

const ERROR_CONSTRUCTIONS = [
  'NewExpression[callee.name=/.Error$/]',
  'CallExpression[callee.name=/^(build|create).*Error$/]',
  'CallExpression[callee.type="Super"]',
];

/** The `no-restricted-syntax` entry for an error whose code the contract lacks. */
export const UNLISTED_ERROR_CODE = {
  selector: `:matches(${ERROR_CONSTRUCTIONS.join(', ')}) > Literal[value=/^[A-Z][A-Z0-9_]+$/][value!=/^(${CONTRACT_CODES.join('|')})$/]`,
  message:
    "Add the code to `enumValues.ErrorCode` in the resource's OpenAPI file, and run `npm run generate:api`.",
};
