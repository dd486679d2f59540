function renderInlineText(tokens) {
  let text = '';
  let openLink;

  for (const token of tokens) {
    if (token.type === 'link_open') {
      openLink = token;
    } else if (token.type === 'link_close') {
      // The label of an automatic link is already its address.
      text += openLink.info === 'auto' ? '' : ` (${openLink.attrGet('href')})`;
    } else if (token.type === 'button') {
      text += `${token.content}: ${token.attrGet('href')}`;
    } else {
      text += token.tag === 'br' ? '\n' : token.content;
    }
  }
  return text;
}

function renderBlockText(token) {
  switch (token.type) {
    case 'inline':
      return renderInlineText(token.children);
    case 'list_item_open':
      return `${token.info}${token.markup} `;
    case 'paragraph_close':
    case 'heading_close':
      return token.hidden ? '\n' : '\n\n';
    case 'th_close':
    case 'td_close':
      return '\t';
    case 'code_block':
    case 'fence':
    case 'bullet_list_close':
    case 'ordered_list_close':
    case 'tr_close':
    case 'table_close':
      return `${token.content}\n`;
    default:
      return '';
  }
}

/** Returns the text part of an email. */
export function renderText(tokens) {
  return tokens.map(renderBlockText).join('').trim();
}
