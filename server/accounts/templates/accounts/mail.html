<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f0f4f8; color: #10141c; font: 16px/1.5 system-ui, Arial, sans-serif">
    <div style="max-width: 480px; margin: 0 auto; overflow: hidden; border-radius: 18px; background: #ffffff">
      <div style="padding: 20px 24px; background: #052e16; color: #00ff88; font-size: 22px; font-weight: bold">Kilovan</div>
      <div style="padding: 24px">
        <h1 style="margin: 0 0 8px; font-size: 22px; line-height: 1.25">{{ subject }}</h1>
        <p style="margin: 0 0 24px">{{ introduction }}</p>
        <a href="{{ link }}" style="display: block; padding: 16px; border-radius: 28px; background: #047857; color: #ffffff; font-weight: bold; text-align: center; text-decoration: none">{{ action }}</a>
        <p style="margin: 24px 0 0; color: #556072; font-size: 14px">The link works once, for {{ lifetime_days }} days. {{ footnote }}</p>
      </div>
    </div>
  </body>
</html>
