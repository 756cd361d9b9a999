import { defineWording } from "./define-wording";

/** Why a whole update stopped. */
export const updateStopWording = defineWording({
  cancelled: {
    title: {
      en: "Update cancelled",
      de: "Aktualisierung abgebrochen",
      es: "Actualización cancelada",
      fr: "Actualisation annulée",
      ar: "أُلغي التحديث",
    },
    message: {
      en: "What has arrived is kept, and the next update carries on from there.",
      de: "Was angekommen ist, bleibt erhalten. Die nächste Aktualisierung setzt dort fort.",
      es: "Lo descargado se conserva y la próxima actualización seguirá desde ahí.",
      fr: "Ce qui est arrivé est conservé, et la prochaine actualisation reprendra là.",
      ar: "يُحتفظ بما وصل، ويكمل التحديث التالي من حيث توقف.",
    },
  },
  connection: {
    title: {
      en: "No connection",
      de: "Keine Verbindung",
      es: "Sin conexión",
      fr: "Pas de connexion",
      ar: "لا يوجد اتصال",
    },
    message: {
      en: "Connect and try again. If this Wi-Fi has a login page, fill it in first. Projects on this device still work.",
      de: "Stellen Sie eine Verbindung her und versuchen Sie es erneut. Hat dieses WLAN eine Anmeldeseite, füllen Sie sie zuerst aus. Die Projekte auf diesem Gerät funktionieren weiter.",
      es: "Conéctese y vuelva a intentarlo. Si este wifi tiene una página de acceso, rellénela primero. Los proyectos de este dispositivo siguen funcionando.",
      fr: "Connectez-vous et réessayez. Si ce Wi-Fi a une page de connexion, remplissez-la d’abord. Les projets de cet appareil fonctionnent toujours.",
      ar: "اتصل بالشبكة وحاول مجددًا. إذا كان لهذه الشبكة صفحة دخول فاملأها أولًا. المشاريع الموجودة على هذا الجهاز ما زالت تعمل.",
    },
  },
  timeout: {
    title: {
      en: "The server did not answer",
      de: "Der Server antwortet nicht",
      es: "El servidor no respondió",
      fr: "Le serveur n’a pas répondu",
      ar: "لم يستجب الخادم",
    },
    message: {
      en: "Try again where the signal is better. Projects on this device still work.",
      de: "Versuchen Sie es bei besserem Empfang erneut. Die Projekte auf diesem Gerät funktionieren weiter.",
      es: "Vuelva a intentarlo donde haya mejor cobertura. Los proyectos de este dispositivo siguen funcionando.",
      fr: "Réessayez là où le réseau est meilleur. Les projets de cet appareil fonctionnent toujours.",
      ar: "حاول مجددًا حيث الإشارة أقوى. المشاريع الموجودة على هذا الجهاز ما زالت تعمل.",
    },
  },
  lapsed: {
    title: {
      en: "Your sign-in has lapsed",
      de: "Ihre Anmeldung ist abgelaufen",
      es: "Su sesión ha caducado",
      fr: "Votre session a expiré",
      ar: "انتهت صلاحية تسجيل دخولك",
    },
    message: {
      en: "Enter your password, then update again. Your interviews stay on this device.",
      de: "Geben Sie Ihr Passwort ein und aktualisieren Sie erneut. Ihre Interviews bleiben auf diesem Gerät.",
      es: "Escriba su contraseña y vuelva a actualizar. Sus entrevistas se quedan en este dispositivo.",
      fr: "Saisissez votre mot de passe, puis actualisez à nouveau. Vos entretiens restent sur cet appareil.",
      ar: "أدخل كلمة المرور ثم حدّث مجددًا. تبقى مقابلاتك على هذا الجهاز.",
    },
  },
  "account-disabled": {
    title: {
      en: "Your account is disabled",
      de: "Ihr Konto ist gesperrt",
      es: "Su cuenta está desactivada",
      fr: "Votre compte est désactivé",
      ar: "حسابك معطّل",
    },
    message: {
      en: "Ask your project host to enable it. Your interviews stay on this device.",
      de: "Bitten Sie die Projektleitung, es freizugeben. Ihre Interviews bleiben auf diesem Gerät.",
      es: "Pida al responsable del proyecto que la active. Sus entrevistas se quedan en este dispositivo.",
      fr: "Demandez au responsable du projet de l’activer. Vos entretiens restent sur cet appareil.",
      ar: "اطلب من مسؤول المشروع تفعيله. تبقى مقابلاتك على هذا الجهاز.",
    },
  },
  server: {
    title: {
      en: "The server is busy or has a fault",
      de: "Der Server ist überlastet oder gestört",
      es: "El servidor está ocupado o tiene un fallo",
      fr: "Le serveur est surchargé ou en panne",
      ar: "الخادم مشغول أو فيه عطل",
    },
    message: {
      en: "Try again later. Projects on this device still work.",
      de: "Versuchen Sie es später erneut. Die Projekte auf diesem Gerät funktionieren weiter.",
      es: "Vuelva a intentarlo más tarde. Los proyectos de este dispositivo siguen funcionando.",
      fr: "Réessayez plus tard. Les projets de cet appareil fonctionnent toujours.",
      ar: "حاول لاحقًا. المشاريع الموجودة على هذا الجهاز ما زالت تعمل.",
    },
  },
  "not-deployed": {
    title: {
      en: "The server is not set up for this app",
      de: "Der Server ist für diese App nicht eingerichtet",
      es: "El servidor no está preparado para esta aplicación",
      fr: "Le serveur n’est pas configuré pour cette application",
      ar: "الخادم غير مهيأ لهذا التطبيق",
    },
    message: {
      en: "Please tell your project host. Projects on this device still work.",
      de: "Bitte informieren Sie die Projektleitung. Die Projekte auf diesem Gerät funktionieren weiter.",
      es: "Avise al responsable del proyecto. Los proyectos de este dispositivo siguen funcionando.",
      fr: "Veuillez prévenir le responsable du projet. Les projets de cet appareil fonctionnent toujours.",
      ar: "يرجى إبلاغ مسؤول المشروع. المشاريع الموجودة على هذا الجهاز ما زالت تعمل.",
    },
  },
  device: {
    title: {
      en: "The update could not be saved",
      de: "Die Aktualisierung wurde nicht gespeichert",
      es: "No se pudo guardar la actualización",
      fr: "L’actualisation n’a pas pu être enregistrée",
      ar: "تعذّر حفظ التحديث",
    },
    message: {
      en: "Delete sent local data in Settings, or free some space, and update again.",
      de: "Löschen Sie gesendete Daten in den Einstellungen oder geben Sie Speicher frei, und aktualisieren Sie erneut.",
      es: "Elimine los datos ya enviados en Ajustes, o libere espacio, y vuelva a actualizar.",
      fr: "Supprimez les données envoyées dans Réglages, ou libérez de l’espace, puis actualisez à nouveau.",
      ar: "احذف البيانات المحلية المرسلة من «الإعدادات» أو وفّر بعض المساحة، ثم حدّث مجددًا.",
    },
  },
});
