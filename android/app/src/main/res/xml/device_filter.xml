<?xml version="1.0" encoding="utf-8"?>
<!-- The chips that open the app, in decimal: CH340, CH340K and CH341. -->
<resources>
    <usb-device product-id="29987" vendor-id="6790" />
    <usb-device product-id="29986" vendor-id="6790" />
    <usb-device product-id="21795" vendor-id="6790" />
</resources>
