// A host component. A real icon is a tree of SVG class components, which is slow to render.
export default 'Icon';
