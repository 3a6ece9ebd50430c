<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body>
    <div
      dir="{{ 'rtl' if locale == 'ar' else 'ltr' }}"
      style="max-width: 480px; margin: auto; padding: 24px; font: 16px/1.7 sans-serif"
    >
      <h1 style="font-size: 22px">{{ subject }}</h1>
      <p>{{ greeting }}</p>
      <p>{{ introduction }}</p>
      {% if reset_code %}
      <p dir="ltr" style="font: bold 32px monospace; letter-spacing: 6px; text-align: center">
        {{ reset_code }}
      </p>
      {% endif %} {% if rejection_reason %}
      <blockquote dir="auto" style="white-space: pre-line">{{ rejection_reason }}</blockquote>
      {% endif %}
      <p>{{ closing }}</p>
    </div>
  </body>
</html>
