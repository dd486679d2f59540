import NativeFormData from 'react-native/Libraries/Network/FormData';
import { decodeFileName } from '../../../server/src/middleware/uploadNames';

test.each(['Q3 Angebot Müller.pdf', '100%.pdf', '見積書 #2 (final).xlsx', 'a%20b.txt'])(
  'the server restores the name %j as React Native uploads it',
  (name) => {
    const formData = new NativeFormData();
    formData.append('file', { uri: 'file:///cache/upload', name });

    const [{ headers }] = formData.getParts();
    const [, sentName] = /filename="(.*)"/.exec(headers['content-disposition']);

    expect(decodeFileName(sentName)).toBe(name);
  },
);
