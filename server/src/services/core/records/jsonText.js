/** JSON that PostgreSQL wrote. As the `data` of a response, it is sent without being parsed. */
export class JsonText {
  constructor(text) {
    this.text = text;
  }

  toJSON() {
    return JSON.parse(this.text);
  }
}
