{#- Mail clients support tables and inline styles, and little else. -#}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ text.subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #F4F5F5; color: #16181D; font: 16px/24px 'Plus Jakarta Sans', 'Segoe UI', Helvetica, Arial, sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; margin: 0 auto">
      <tr>
        <td style="padding: 28px; border-radius: 20px 20px 0 0; border-bottom: 6px solid #1FCE9F; background: #00664F">
          <div style="color: #FFFFFF; font-size: 26px; line-height: 32px; font-weight: 800">Terrafolia</div>
          <div style="color: #DFF7EF; font-size: 14px">{{ common.tagline }}</div>
        </td>
      </tr>
      <tr>
        <td style="padding: 28px; border-radius: 0 0 20px 20px; background: #FFFFFF">
          <h1 style="margin: 0 0 8px; font-size: 20px; line-height: 28px">{{ greeting }}</h1>
          <p style="margin: 0 0 20px">{{ text.introduction }}</p>
          {% block content %}{% endblock %}
          <p style="margin: 24px 0 0; font-weight: 700">{{ common.signature }}</p>
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 28px; color: #585F66; font-size: 13px; line-height: 18px">{{ text.note }}</td>
      </tr>
    </table>
  </body>
</html>
