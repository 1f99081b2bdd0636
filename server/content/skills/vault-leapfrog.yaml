name: Leapfrog
japaneseName: 馬跳び
japaneseReading: うまとび
taskGroup: vault-drills
position: 7
stage: elementary-1-2
preparatorySkillIds: [mat-bunny-hop, mat-frog-foot-clap, mat-frog-stand]
explanation: >-
  In leapfrog your partner is the vaulting box. They face away from you with their feet apart,
  hold their legs firmly and tuck their head in. When they say they are ready, jump from both
  feet and put your hands flat on their back. Open your legs wide and give a short push as your
  shoulders pass your hands. Let go, lift your chest and land on both feet beyond them. Then swap
  over.
keyPoints:
  - text: Jump from two feet once your partner is steady.
    keyframe: take-off
  - text: Put flat hands on your partner's back.
    keyframe: hands on
  - text: Spread your legs and give a short push.
    keyframe: push
  - text: Land past your partner with your feet together.
    keyframe: soft landing
feelCues: ['Jump, press, wide', Light hands on my friend, Over like a frog]
safetyNote: >-
  Choose a partner about your size, with your coach watching. Never press on their neck or head.
  Your partner must stay down until you have landed.
requiresInstructor: true
quiz:
  - prompt: Where do your hands press?
    options: [On the neck, On the back, On the head]
    correctIndex: 1
    reason: A braced back is strong enough for a quick push.
  - prompt: What does your partner do with their head?
    options: [Tucks it in, Lifts it up, Turns it to watch you]
    correctIndex: 0
    reason: A low head stays out of the way of your legs.
  - prompt: When can your partner stand up?
    options: [As you jump, When they feel your hands, After you land]
    correctIndex: 2
    reason: Moving any sooner could knock you over.
