/** The app's id as a scheme, with the single slash that Google asks for. */
export const REDIRECT_URI = 'app.personalinventory:/oauthredirect';

export const isSignInRedirect = (url: string): boolean =>
  /^(app\.personalinventory:)?\/+oauthredirect\b/.test(url);
