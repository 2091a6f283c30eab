@import 'tailwindcss';
@import 'uniwind';
@import './tokens.colors.css';
@import './tokens.layout.css';

@source '..';
