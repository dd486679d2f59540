export { v4 as generateId } from 'uuid';
